import type { RestyleFunctionContainer } from '@shopify/restyle';
import { all, visible } from '@shopify/restyle/dist/restyleFunctions';
import type { ComponentType, FunctionComponent } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useStyles';

type AnyProps = Record<string, unknown>;
type Rule = RestyleFunctionContainer<AnyProps, Theme>;

const rules = new Map(
  ([all, visible].flat(2) as Rule[]).map(rule => [rule.property, rule.func]),
);
const stylesByTheme = new Map<Theme, Map<string, TextStyle>>();

function buildStyle(props: AnyProps, theme: Theme): TextStyle {
  const variant = props.variant as keyof Theme['textVariants'] | undefined;
  const layers: AnyProps[] = variant
    ? [theme.textVariants.defaults, theme.textVariants[variant], props]
    : [props];
  const parts = layers.flatMap(layer =>
    Object.keys(layer).map(name =>
      rules.get(name)?.(layer, { theme, dimensions: null }),
    ),
  );
  return StyleSheet.create({ own: Object.assign({}, ...parts) as TextStyle })
    .own;
}

/**
 * A view that takes Restyle's style props. Restyle's own components build a style
 * for each view that mounts; here, views with equal style props share one.
 */
export function restyled<Props extends object>(
  Base: ComponentType<never>,
  defaults?: Partial<Props>,
): FunctionComponent<Props> {
  const View = Base as ComponentType<AnyProps>;
  return function Restyled(given) {
    const theme = useTheme();
    const props: AnyProps = { ...defaults, ...(given as AnyProps) };
    const styleProps: AnyProps = {};
    const viewProps: AnyProps = {};
    for (const name in props) {
      const isStyle = name === 'variant' || rules.has(name);
      (isStyle ? styleProps : viewProps)[name] = props[name];
    }

    const styles = stylesByTheme.get(theme) ?? new Map<string, TextStyle>();
    const key = JSON.stringify(styleProps);
    let style = styles.get(key);
    if (!style) {
      style = buildStyle(styleProps, theme);
      stylesByTheme.set(theme, styles.set(key, style));
    }
    return (
      <View {...viewProps} style={props.style ? [style, props.style] : style} />
    );
  };
}
