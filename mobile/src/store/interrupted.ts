import type { NavigationState, PartialState } from '@react-navigation/native';

type Place = NavigationState | PartialState<NavigationState>;

interface Interrupted {
  /** The screens to open after the next sign-in. */
  place?: Place;
  /** Whose session ended there; a link is for whoever signs in. */
  userId?: string;
  /** What was typed in the forms of those screens. */
  typed: Map<string, object>;
}

// In memory alone, since a form may hold a password.
export const interrupted: Interrupted = { typed: new Map() };

export function waitForSignIn(place: Place, userId?: string): void {
  Object.assign(interrupted, { place, userId });
}

/** Gives the waiting place once, and never to another member. */
export function takePlace(userId: string | undefined): Place | undefined {
  const { place, userId: owner = userId } = interrupted;
  interrupted.place = undefined;
  if (place && owner === userId) {
    return place;
  }
  interrupted.typed.clear();
  return undefined;
}
