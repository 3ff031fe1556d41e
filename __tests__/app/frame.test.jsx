// The app's frame: tabs, language, the Info tab and the shared parts.
import NetInfo from '@react-native-community/netinfo';
import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import {App} from '../../App.jsx';
import {ErrorBoundary} from '../../src/components/ErrorBoundary';
import {PasswordField} from '../../src/components/PasswordField';
import {i18n} from '../../src/locales';
import {useForeground} from '../../src/hooks/useForeground';
import {setAppState} from '../support/renderScreen';

const speak = (...tags) =>
  getLocales.mockReturnValue(
    tags.map(languageTag => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    })),
  );

const start = async () => {
  render(<App />);
  await screen.findByText('No recorders yet');
};

test('the language follows the phone, also when it changes while the app is away', async () => {
  await start();
  for (const [tags, tab] of [
    [['ko-KR'], '주소록'],
    [['fr-FR', 'ja-JP'], 'Address Book'],
    [['ja-JP'], 'アドレス帳'],
    [['en-GB'], 'Address Book'],
  ]) {
    await setAppState('background');
    speak(...tags);
    await setAppState('active');
    expect(await screen.findByLabelText(tab)).toBeOnTheScreen();
  }
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const {PluralRules} = Intl;
  delete Intl.PluralRules;
  i18n.services.pluralResolver.pluralRulesCache = {};
  const lost = (lng, count) =>
    i18n.t('addressBook.plan.passwordsLost', {lng, count});
  const texts = [lost('en', 1), lost('en', 2), lost('ko', 1), lost('ja', 1)];
  Intl.PluralRules = PluralRules;
  expect(texts).toEqual([
    expect.stringMatching(/^1 saved password is/),
    expect.stringMatching(/^2 saved passwords are/),
    expect.stringContaining('비밀번호 1개'),
    expect.stringContaining('パスワード1件'),
  ]);
});

test.each([
  ['Privacy policy', 'It never receives a recorder’s password.'],
  ['Open-source notices', 'react-native-video'],
])(
  'Info shows the version, and %s in a web view that runs no script',
  async (link, text) => {
    getVersion.mockReturnValue('7.8.9');
    await start();
    fireEvent.press(screen.getByLabelText('Info'));
    expect(await screen.findByText('Version 7.8.9')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText(link));
    const {props} = screen.UNSAFE_getByType('WebView');
    expect(props.source.html).toContain(text);
    expect(props.javaScriptEnabled).toBe(false);
  },
);

test('the network check asks no outside server', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.calls[0];
  expect(reachabilityShouldRun()).toBe(false);
});

test('a brief inactive is not the background, but does hide a shown password', async () => {
  const {result} = renderHook(useForeground);
  render(<PasswordField label="Password" value="secret" />);
  fireEvent.press(screen.getByLabelText('Show password'));
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
  await setAppState('inactive');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  expect(result.current).toBe(true);
  await setAppState('background');
  await setAppState('inactive');
  expect(result.current).toBe(false);
  await setAppState('active');
  expect(result.current).toBe(true);
});

test('a screen that throws gives way to Retry', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) {
      throw new Error('Broken');
    }
    return <Text>Back again</Text>;
  };
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(await screen.findByLabelText('Retry'));
  expect(screen.getByText('Back again')).toBeOnTheScreen();
  quiet.mockRestore();
});
