import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {memoWithChildren} from '@/utils/memoWithChildren';

function renderWrapper() {
  const Wrapper = jest.fn(props => <Text {...props} />);
  const MemoWrapper = memoWithChildren(Wrapper);
  render(<MemoWrapper testID="wrapper">first</MemoWrapper>);
  return {Wrapper, MemoWrapper};
}

it('updates children without re-rendering the component', () => {
  const {Wrapper, MemoWrapper} = renderWrapper();

  screen.rerender(<MemoWrapper testID="wrapper">second</MemoWrapper>);

  expect(screen.getByTestId('wrapper')).toHaveTextContent('second');
  expect(Wrapper).toHaveBeenCalledTimes(1);
});

it('re-renders the component when another prop changes', () => {
  const {MemoWrapper} = renderWrapper();

  screen.rerender(<MemoWrapper testID="changed">first</MemoWrapper>);

  expect(screen.getByTestId('changed')).toBeOnTheScreen();
});

it('gives nested instances their own children', () => {
  const {MemoWrapper} = renderWrapper();

  screen.rerender(
    <MemoWrapper testID="outer">
      outer <MemoWrapper>inner</MemoWrapper>
    </MemoWrapper>,
  );

  expect(screen.getByTestId('outer')).toHaveTextContent('outer inner');
});
