// Role queries compute the accessibility of every element, which dominates a long run.
// These helpers read the host props of the topmost layer instead.
import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import type {ReactTestInstance} from 'react-test-renderer';

export type LabelMatcher = string | RegExp;

const PAGE_ID_PREFIX = 'page-';
const PAGE_NAMES = {setup: 'Setup', verdict: 'Verdict'};

function matchLabel(label: string, matcher: LabelMatcher): boolean {
  return typeof matcher === 'string' ? label === matcher : matcher.test(label);
}

export function getLabel({props}: ReactTestInstance): string {
  return props.accessibilityLabel ?? props['aria-label'] ?? '';
}

function findHostElements(root: ReactTestInstance, type: string) {
  return root.findAll(element => element.type === type);
}

export function getOpenSheet(): ReactTestInstance | undefined {
  return screen.UNSAFE_queryAllByType(Modal).at(-1);
}

export function getTopScreen(): ReactTestInstance {
  const root = screen.UNSAFE_root;
  return findHostElements(root, 'RNSScreen').at(-1) ?? root;
}

/** Returns the visible page of an inspection, as opposed to the pre-rendered ones. */
function getCurrentPage(): ReactTestInstance | undefined {
  return findHostElements(getTopScreen(), 'View').find(
    ({props}) =>
      props.testID?.startsWith(PAGE_ID_PREFIX) && !props['aria-hidden'],
  );
}

function getTopLayer(): ReactTestInstance {
  return getOpenSheet() ?? getCurrentPage() ?? getTopScreen();
}

/** Returns the enabled pressable elements of the open sheet, or else of the top screen. */
export function listControls(): ReactTestInstance[] {
  return findHostElements(getTopLayer(), 'View').filter(
    ({props}) => props.onClick && props.onStartShouldSetResponder?.(),
  );
}

export function findControl(
  matcher: LabelMatcher,
): ReactTestInstance | undefined {
  return listControls().findLast(control =>
    matchLabel(getLabel(control), matcher),
  );
}

export function listTextInputs(): ReactTestInstance[] {
  return findHostElements(getTopLayer(), 'TextInput');
}

export function hasText(matcher: LabelMatcher): boolean {
  return findHostElements(getTopLayer(), 'Text').some(({props}) =>
    matchLabel([props.children].flat().join(''), matcher),
  );
}

/** Returns the top route's name, or the current page of an inspection. */
export function getScreenName(): string | undefined {
  const page = getCurrentPage()?.props.testID.replace(PAGE_ID_PREFIX, '');
  if (page) {
    return PAGE_NAMES[page] ?? page;
  }
  const [scene] = getTopScreen().findAll(
    ({props}) => props.route && props.navigation,
    {deep: false},
  );
  return scene?.props.route.name;
}

/** Sends the event that react-native-screens sends for a completed iOS back swipe. */
export async function swipeBack(): Promise<void> {
  const {props} = getTopScreen();
  const isRoot = findHostElements(screen.UNSAFE_root, 'RNSScreen').length < 2;
  if (isRoot || getOpenSheet() || props.gestureEnabled === false) {
    return;
  }
  const sendEvent = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  await act(async () => sendEvent({nativeEvent: {dismissCount: 1}}));
}
