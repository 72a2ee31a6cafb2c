import {translate} from '@/i18n';

it('substitutes a parameter for its placeholder', () => {
  expect(translate('charts.carry', {distance: '269 yd'})).toBe('Carry 269 yd');
});

// The stress test searches the screens for this marker.
it.each([undefined, {}])(
  'marks a missing value when parameters is %j',
  parameters => {
    expect(translate('charts.carry', parameters)).toBe(
      'Carry [missing "{{distance}}" value]',
    );
  },
);
