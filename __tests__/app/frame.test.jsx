import {render, screen} from '@testing-library/react-native';
import {App} from '../../App.jsx';

test('the app starts on its tabs', async () => {
  render(<App />);
  expect(await screen.findByLabelText('Info')).toBeOnTheScreen();
});
