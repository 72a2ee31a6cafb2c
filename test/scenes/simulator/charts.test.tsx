import {render, screen} from '@testing-library/react-native';
import {SideChart} from '@/scenes/simulator/side-chart';
import {TopDownChart} from '@/scenes/simulator/top-down-chart';
import {assertProperty, inputsArbitrary} from '../../support/arbitraries';
import {createShot} from '../../support/shots';
import {findClippedPoints} from '../../support/simulator';

const CHART_PROPS = {
  units: 'imperial',
  size: {width: 294, height: 140},
  notes: [],
  ghost: null,
};

it.each([
  ['top-down', TopDownChart, ['shot-trace', 'ghost-trace', 'dispersion']],
  ['side', SideChart, ['shot-trace', 'ghost-trace']],
])(
  'keeps every shot and ghost inside the %s chart',
  (_name, Chart, traceTestIDs) => {
    assertProperty(inputsArbitrary, inputsArbitrary, (inputs, ghostInputs) => {
      render(
        <Chart
          {...CHART_PROPS}
          shot={createShot(inputs)}
          ghost={createShot(ghostInputs)}
        />,
      );

      expect(findClippedPoints(traceTestIDs)).toEqual([]);
      screen.unmount();
    });
  },
);

it('describes the top-down chart for screen readers', () => {
  render(<TopDownChart {...CHART_PROPS} shot={createShot({faceDeg: 3})} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Top-down view: Push-Fade, carrying 264 yd and finishing 40 yd right of the target line. Curve 29 yd R.',
  );
});

it('measures the curve figure from the start line', () => {
  render(
    <TopDownChart
      {...CHART_PROPS}
      shot={createShot({faceDeg: 5, pathDeg: 5})}
    />,
  );

  expect(screen.getByText('No curve')).toBeOnTheScreen();
});

it.each([
  ['imperial', 191, /Apex 88 ftCarry 269 ydDescent 36°/],
  ['metric', 191, /Apex 27 mCarry 246 mDescent 36°/],
  ['imperial', 140, /Apex 88 ft · Carry 269 yd · Descent 36°/],
  ['metric', 140, /Apex 27 m · Carry 246 m · Descent 36°/],
])(
  'marks apex, carry and descent on the side chart in %s units at a height of %d',
  (units, height, expectedText) => {
    render(
      <SideChart
        {...CHART_PROPS}
        size={{...CHART_PROPS.size, height}}
        units={units}
        shot={createShot()}
      />,
    );

    expect(screen.getByRole('img')).toHaveTextContent(expectedText);
  },
);
