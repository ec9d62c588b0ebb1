import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {keyboard} from './keyboard';

// The library's own mock replaces its components, so only its native modules are mocked.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.KeyboardController = {
    getConstants: () => ({}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    preload: jest.fn(),
    setInputMode: jest.fn(),
    setDefaultMode: jest.fn(),
  };
  return reactNative;
});

it('exposes scrollTo, with which forms scroll to an error', () => {
  // The library warns that the test renderer's views have no native tag.
  jest.spyOn(console, 'warn').mockImplementation();
  const scrollView = createRef();

  render(<keyboard.AwareScrollView ref={scrollView} bottomOffset={24} />, {
    wrapper: keyboard.Provider,
  });

  expect(scrollView.current.scrollTo).toEqual(expect.any(Function));
});

it('does not move a footer while the keyboard is closed', () => {
  render(
    <keyboard.StickyView testID="footer" offset={{opened: 34}}>
      <Text>Save</Text>
    </keyboard.StickyView>,
    {wrapper: keyboard.Provider},
  );

  expect(screen.getByTestId('footer')).toHaveStyle({
    transform: [{translateY: 0}],
  });
});
