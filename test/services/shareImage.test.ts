import {PixelRatio, Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {shareImage} from '@/services/shareImage';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'data:image/png;base64,AAAA'),
}));

const cardRef = {current: {}};

it.each([2, 3])(
  'captures 720 × 1296 pixels at a pixel ratio of %d',
  async pixelRatio => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const pixelsPerUnit = Platform.OS === 'ios' ? pixelRatio : 1;

    await shareImage.share(cardRef);

    expect(captureRef).toHaveBeenCalledWith(cardRef, {
      format: 'png',
      result: 'data-uri',
      width: 720 / pixelsPerUnit,
      height: 1296 / pixelsPerUnit,
    });
  },
);

it('opens the sheet with options that need no permission', async () => {
  await shareImage.share(cardRef);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'data:image/png;base64,AAAA',
    type: 'image/png',
    filename: Platform.select({
      ios: 'fadeline-shot.png',
      android: 'fadeline-shot',
    }),
    useInternalStorage: true,
    failOnCancel: false,
    excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
  });
});

it.each([
  [{success: true}, 'shared'],
  [{success: false, dismissedAction: true}, 'cancelled'],
])('maps the result %j to "%s"', async (result, expectedOutcome) => {
  Share.open.mockResolvedValueOnce(result);

  expect(await shareImage.share(cardRef)).toBe(expectedOutcome);
});

it('rejects when the capture fails', async () => {
  captureRef.mockRejectedValueOnce(new Error('Injected capture fault'));

  await expect(shareImage.share(cardRef)).rejects.toThrow(
    'Injected capture fault',
  );
});
