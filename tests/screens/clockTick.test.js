import { screen } from '@testing-library/react-native';
import { Provider as ReduxProvider } from 'react-redux';

import { launchIntoLiveMatch } from '../helpers/appScenarios';
import { advanceTime } from '../helpers/launchApp';
import { getClockText } from '../helpers/screenReadings';
import { press } from '../helpers/userActions';

const TWO_CARDS = [
  { minute: 4.5, team: 'home', card: 'yellow', playerNumber: 14 },
  { minute: 4.9, team: 'away', card: 'green', playerNumber: 7 },
];

async function launchWithTwoCards() {
  const services = await launchIntoLiveMatch({ isSubscriber: true, incidents: TWO_CARDS });
  // The screen's opening transition also renders.
  await advanceTime(2000);
  return services;
}

function getPropsByElement() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));
}

/**
 * Returns the names of the components that re-render by themselves within `durationMs`. Such a
 * component keeps its own props object and gives its children new ones.
 */
async function findRenderRoots(durationMs) {
  const previousProps = getPropsByElement();
  await advanceTime(durationMs);
  const hasNewProps = (node) => typeof node !== 'string' && previousProps.get(node) !== node.props;
  const findRoots = (node) =>
    node.children.some(hasNewProps)
      ? [node.type.name]
      : node.children.filter((child) => typeof child !== 'string').flatMap(findRoots);
  return findRoots(screen.UNSAFE_root);
}

test('re-renders only the clock and the two card countdowns', async () => {
  await launchWithTwoCards();

  const renderRoots = await findRenderRoots(1000);

  expect(renderRoots).toEqual(['ClockReadout', 'CardTimer', 'CardTimer']);
});

test('re-renders nothing between two seconds', async () => {
  await launchWithTwoCards();

  const renderRoots = await findRenderRoots(999);

  expect(renderRoots).toEqual([]);
});

test('re-renders nothing while another screen covers Live match', async () => {
  await launchWithTwoCards();
  await press('Event log');
  await advanceTime(2000);

  const renderRoots = await findRenderRoots(3000);

  expect(renderRoots).toEqual([]);
});

test('dispatches, writes, schedules and publishes nothing in a minute', async () => {
  const { storage, alerts, companion } = await launchWithTwoCards();
  const onDispatch = jest.fn();
  screen.UNSAFE_getByType(ReduxProvider).props.store.subscribe(onDispatch);
  const multiSet = jest.spyOn(storage, 'multiSet');
  const schedule = jest.spyOn(alerts, 'schedule');
  const publish = jest.spyOn(companion, 'publish');

  await advanceTime(60_000);

  expect(getClockText()).toBe('08:58');
  expect(onDispatch).not.toHaveBeenCalled();
  expect(multiSet).not.toHaveBeenCalled();
  expect(schedule).not.toHaveBeenCalled();
  expect(publish).not.toHaveBeenCalled();
});
