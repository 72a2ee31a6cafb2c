import {screen, within} from '@testing-library/react-native';
import {ClubPicker} from '@/components/ClubPicker';
import {FormScrollView} from '@/components/FormScrollView';
import {ImpactDiagram} from '@/components/ImpactDiagram';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Stepper} from '@/components/Stepper';
import {ResultCard} from '@/scenes/simulator/result-card/ResultCard';
import {SaveButton} from '@/scenes/simulator/save-button';
import {TopDownChart} from '@/scenes/simulator/top-down-chart';
import {renderApp} from '../../support/renderApp';
import {
  dragSlider,
  enterValue,
  getNativeSlider,
  moveSlider,
} from '../../support/simulator';

const OBSERVED_COMPONENTS = [
  SegmentedControl,
  TopDownChart,
  ResultCard,
  ClubPicker,
  ImpactDiagram,
  Stepper,
  SaveButton,
];

function getInstances() {
  return OBSERVED_COMPONENTS.flatMap(component =>
    screen.UNSAFE_getAllByType(component),
  );
}

it('re-renders only the chart, the result card and the spin controls for a change of spinRpm', async () => {
  await renderApp();
  const initialProps = getInstances().map(instance => instance.props);

  await moveSlider('Spin', [100]);

  const renderedInstances = getInstances().filter(
    instance => !initialProps.includes(instance.props),
  );
  expect(
    renderedInstances.map(({type, props}) => props.label ?? type.name),
  ).toEqual(['TopDownChart', 'ResultCard', 'Spin']);
});

it('does not change the value prop of a slider during its own drag', async () => {
  await renderApp();

  await moveSlider('Face angle', [44, 50]);

  expect(getNativeSlider('Face angle')).toHaveProp('value', 40);
});

it('moves the thumb to a value that is typed after a drag', async () => {
  await renderApp();
  await dragSlider('Face angle', [44, 50]);

  enterValue('Face angle', '-10');

  expect(getNativeSlider('Face angle')).toHaveProp('value', 20);
});

it.each([
  [699, 1],
  [700, 0],
])(
  'at a width of %d, scrolls %d result card with the inputs',
  async (width, expectedCount) => {
    await renderApp({size: {width, height: 900}});

    expect(
      within(screen.UNSAFE_getByType(FormScrollView)).queryAllByTestId(
        'shot-label',
      ),
    ).toHaveLength(expectedCount);
  },
);
