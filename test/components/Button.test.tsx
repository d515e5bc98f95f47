import {screen} from '@testing-library/react-native';
import {Platform, processColor} from 'react-native';
import {Button} from '../../src/components/Button';
import {renderScreen} from '../support/renderScreen';

test('on Android, a white button ripples in the colour of its title', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

  await renderScreen(
    <Button title="Skip" variant="secondary" onPress={jest.fn()} />,
  );

  const {props} = screen.getByRole('button', {name: 'Skip'});
  expect(props.nativeForegroundAndroid.color).toBe(
    processColor('rgba(24, 113, 202, 0.32)'),
  );
});
