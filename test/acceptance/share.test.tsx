import {within} from '@testing-library/react-native';
import {createFakeShareImage} from '../fakes/shareImage';
import {pressControls} from '../support/navigation';
import {renderApp} from '../support/renderApp';
import {INCLUDE_HIDDEN, queryShareCard, shareShot} from '../support/share';
import {enterValue} from '../support/simulator';

const EXPECTED_INPUT_TEXTS = [
  'Face angle3.0° open',
  'Swing path0.0° square',
  'Loft10.5°',
  'Attack angle2.0° up',
  'Ball speed165 mph',
  'Spin2,600 rpm',
];

it.each(['Top-down', 'Side', '3D'])(
  'check 12: shares a card with the %s chart, the label and the inputs',
  async view => {
    const shareImage = createFakeShareImage(new Promise(() => {}));
    await renderApp({shareImage});
    enterValue('Face angle', '3');
    await pressControls(view);

    await shareShot();

    const [[cardRef]] = shareImage.share.mock.calls;
    const card = within(queryShareCard());
    expect(cardRef.current.props.testID).toBe('share-card');
    expect(
      card.getByLabelText(new RegExp(`^${view} view`), INCLUDE_HIDDEN),
    ).toContainElement(card.getByTestId('shot-trace', INCLUDE_HIDDEN));
    expect(card.getByTestId('shot-label', INCLUDE_HIDDEN)).toHaveTextContent(
      'Push-Fade',
    );
    expect(queryShareCard()).toHaveTextContent(EXPECTED_INPUT_TEXTS.join(''), {
      exact: false,
    });
  },
);
