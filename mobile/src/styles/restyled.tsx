import { useRestyle, type RestyleFunctionContainer } from '@shopify/restyle';
import type { ComponentType, FunctionComponent } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Theme } from './theme';

type StyleProps = Record<string, unknown>;
type Rule = RestyleFunctionContainer<StyleProps, Theme>;

/**
 * Restyle builds a style for each view that mounts. Here, views with equal
 * style props share one, which is most of them in a list.
 */
export function restyled<Props extends object>(
  restyleFunctions: readonly unknown[],
  Base: ComponentType<never>,
  defaults?: Partial<Props>,
): FunctionComponent<Props> {
  const rules = Object.fromEntries(
    (restyleFunctions.flat() as Rule[]).map(rule => [rule.property, rule.func]),
  );
  const properties = Object.keys(rules);
  const stylesByTheme = new Map<Theme, Map<string, TextStyle>>();

  function buildStyle(
    props: StyleProps,
    { theme }: { theme: Theme },
  ): TextStyle {
    const styles = stylesByTheme.get(theme) ?? new Map<string, TextStyle>();
    const key = JSON.stringify(props);
    let style = styles.get(key);
    if (!style) {
      const parts = Object.keys(props).map(name =>
        rules[name]?.(props, { theme, dimensions: null }),
      );
      style = StyleSheet.create({
        own: Object.assign({}, ...parts) as TextStyle,
      }).own;
      stylesByTheme.set(theme, styles.set(key, style));
    }
    return style;
  }

  const composed = {
    buildStyle,
    properties,
    propertiesMap: Object.fromEntries(properties.map(name => [name, true])),
  };
  const View = Base as ComponentType<StyleProps>;
  return function Restyled(props) {
    return (
      <View {...defaults} {...useRestyle(composed, props as StyleProps)} />
    );
  };
}
