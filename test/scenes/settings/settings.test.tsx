import {screen} from '@testing-library/react-native';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import {createFakeLocale} from '../../fakes/services';
import {getControl, pressControls} from '../../support/navigation';
import {relaunchApp, renderApp} from '../../support/renderApp';
import {
  dragSurface,
  enterValue,
  getField,
  getPathPoints,
  getStatValue,
} from '../../support/simulator';

it.each([
  ['US', false, '269 yd'],
  ['GB', true, '269 yd'],
  ['LR', false, '269 yd'],
  ['DE', true, '246 m'],
])(
  'at first launch in %s (metric: %s), shows a carry of %s',
  async (country, isMetric, expectedCarry) => {
    await renderApp({locale: createFakeLocale(country, isMetric)});

    expect(getStatValue('Carry')).toHaveTextContent(expectedCarry);
  },
);

it('ignores the locale after the first launch', async () => {
  const {services} = await renderApp();

  await relaunchApp({...services, locale: createFakeLocale('DE', true)});

  expect(getStatValue('Carry')).toHaveTextContent('269 yd');
});

it.each(['Top-down', 'Side'])(
  'shows no yards or feet in the metric %s view',
  async view => {
    await renderApp();
    enterValue('Face angle', '3');

    await pressControls(view, 'Settings', 'Metres', 'Done');

    expect(screen.queryAllByText(/\b(yd|ft)\b/)).toEqual([]);
  },
);

it('mirrors the ghost when the handedness changes', async () => {
  await renderApp();
  enterValue('Face angle', '5');
  enterValue('Face angle', '0');

  await pressControls('Settings', 'Left', 'Done');

  const ghostPoints = getPathPoints('ghost-trace');
  expect(ghostPoints.at(-1).x).toBeLessThan(ghostPoints[0].x);
});

it('reads a leftward drag of the path arrow as in-to-out for a left-hander', async () => {
  await renderApp();
  await pressControls('Settings', 'Left', 'Done');

  dragSurface('impact-diagram', {x: 85, y: 15}, {x: -12, y: 0});

  expect(getField('Swing path')).toHaveDisplayValue('+5.0°');
});

it('applies the default club at the next launch only', async () => {
  const {services} = await renderApp();

  await pressControls('Settings', '7-Iron', 'Done');
  expect(getControl('Driver')).toBeChecked();

  await relaunchApp(services);
  expect(getControl('7-Iron')).toBeChecked();
});

it('applies the ghost default at the next launch only', async () => {
  const {services} = await renderApp();

  await pressControls('Settings', 'Ghost on by default', 'Done');
  expect(getControl('Ghost')).toBeChecked();

  await relaunchApp(services);
  expect(getControl('Ghost')).not.toBeChecked();
});

it('restores the last view at launch', async () => {
  const {services} = await renderApp();
  await pressControls('Side');

  await relaunchApp(services);

  expect(getControl('Side')).toBeChecked();
});

describe('when writes are rejected', () => {
  beforeEach(() =>
    renderApp({
      storage: Object.assign(createMemoryStorage(), {shouldRejectWrites: true}),
    }),
  );

  it('keeps a changed setting', async () => {
    await pressControls('Settings', 'Metres');

    expect(getControl('Metres')).toBeChecked();
  });

  it('shows the toast for a changed setting', async () => {
    await pressControls('Settings', 'Metres');

    expect(
      screen.getByText("Couldn't save — storage unavailable"),
    ).toBeOnTheScreen();
  });

  it('shows no toast for the launch or for a view change', async () => {
    await pressControls('Side');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a driver speed of 94 mph', () => {
  let services;

  beforeEach(async () => {
    ({services} = await renderApp());
    await pressControls('Settings');
    enterValue('My driver speed', '94');
  });

  it('shows the resulting carry', () => {
    expect(screen.getByText('Carries 220 yd')).toBeOnTheScreen();
  });

  it.each([
    ['Reset', '220 yd'],
    ['7-Iron', '133 yd'],
  ])('scales what %s loads', async (controlName, expectedCarry) => {
    await pressControls('Done', controlName);

    expect(getStatValue('Carry')).toHaveTextContent(expectedCarry);
  });

  it('scales the shot at the next launch', async () => {
    await relaunchApp(services);

    expect(screen.getByText('Club speed ≈ 94 mph')).toBeOnTheScreen();
  });
});
