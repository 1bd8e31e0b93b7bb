import { screen } from '@testing-library/react-native';
import { instagramEntry, onboarded } from '../../../dev/scenarios/launcher';
import { activePlan } from '../../../dev/scenarios/protection';
import { tapWidgetRow } from '../../../test/launcher/launcherScreen';
import { press, renderApp, restartApp } from '../../../test/renderApp';
import { getPage, queryPage, renderHub } from '../../../test/socialDriver';
import { SAVE_ERROR_MESSAGE } from '../../store/defineCommand';

const HOME_URL = 'https://www.instagram.com/';
const APP_URL = expect.stringMatching(/^instagram:/);
const scenarios = [onboarded, instagramEntry, activePlan];

const queryQuestion = () => screen.queryByText('How should Instagram open?');

test('without the plan the native app opens and nothing is asked', async () => {
  const services = await renderApp({ scenarios: [onboarded, instagramEntry] });

  await tapWidgetRow(services, 'Instagram');

  expect(services.launcher.getOpenedUrls()).toEqual([APP_URL]);
  expect(queryQuestion()).toBeNull();
});

test('the widget asks once, and the filtered website opens from then on', async () => {
  const services = await renderApp({ scenarios });
  await tapWidgetRow(services, 'Instagram');
  await press('Open Instagram');
  expect(getPage().urls).toEqual([HOME_URL]);

  await restartApp(services);
  await tapWidgetRow(services, 'Instagram');

  expect(getPage().urls).toEqual([HOME_URL]);
  expect(services.launcher.getOpenedUrls()).toEqual([]);
});

test('Home’s preview asks too, and the widget then opens the native app directly', async () => {
  const services = await renderApp({ scenarios });
  await press('Instagram');
  await press('The usual app', 'radio');
  await press('Open Instagram');

  await tapWidgetRow(services, 'Instagram');

  expect(services.launcher.getOpenedUrls()).toEqual([APP_URL, APP_URL]);
  expect(queryPage()).toBeUndefined();
});

test('closing the question stores nothing', async () => {
  const services = await renderApp({ scenarios });
  await tapWidgetRow(services, 'Instagram');
  await press('Close');

  await tapWidgetRow(services, 'Instagram');

  expect(queryQuestion()).toBeOnTheScreen();
});

test('a failed write keeps the question open', async () => {
  const services = await renderApp({ scenarios });
  await press('Instagram');
  services.sqlFile.failStatements(/social_settings/);

  await press('Open Instagram');

  expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Instagram' })).toBeEnabled();
});

test('the hub opens the filtered website whatever was chosen', async () => {
  const services = await renderHub({ scenarios });
  await tapWidgetRow(services, 'Instagram');
  await press('The usual app', 'radio');
  await press('Open Instagram');

  await press('Instagram website');

  expect(getPage().urls).toEqual([HOME_URL]);
});

describe('the Plan screen', () => {
  async function chooseOnPlanScreen(optionTitle: string) {
    await press('Instagram');
    await press(optionTitle, 'radio');
  }

  async function renderPlanScreen() {
    const services = await renderApp({ scenarios });
    await press('Settings', 'tab');
    await press('Plan');
    return services;
  }

  test('changes what the widget row opens', async () => {
    const services = await renderPlanScreen();
    await chooseOnPlanScreen('The usual app');

    await tapWidgetRow(services, 'Instagram');

    expect(services.launcher.getOpenedUrls()).toEqual([APP_URL]);
  });

  test('can have the question asked again', async () => {
    const services = await renderPlanScreen();
    await chooseOnPlanScreen('Filtered website');
    await chooseOnPlanScreen('Ask next time');

    await tapWidgetRow(services, 'Instagram');

    expect(queryQuestion()).toBeOnTheScreen();
  });
});
