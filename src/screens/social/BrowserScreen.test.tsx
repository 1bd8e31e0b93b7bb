import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { instagramEntry, onboarded } from '../../../dev/scenarios/launcher';
import {
  activePlan,
  activeProtection,
  eveningBlock,
  focusApps,
  lateEvening,
  reachedVideoLimit,
  runningFocus,
} from '../../../dev/scenarios/protection';
import { instagramPause } from '../../../dev/scenarios/social';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { tapWidgetRow } from '../../../test/launcher/launcherScreen';
import { advanceClock, press, renderApp, restartApp } from '../../../test/renderApp';
import { followLink, getPage, getTileStatus, queryPage, renderHub } from '../../../test/socialDriver';
import { setOpenMode } from '../../store/social/commands';

const POST_URL = 'https://www.instagram.com/p/1/';

const filteredInstagramEntry: Scenario = async (store, services) => {
  await instagramEntry(store, services);
  await store.dispatch(setOpenMode('instagram', 'inApp'));
};

describe('the pause', () => {
  const scenarios = [onboarded, activePlan, filteredInstagramEntry, instagramPause];
  const queryPause = () => screen.queryByText('Do you still want to open Instagram?');

  test('loads nothing until it has ended and the user continues', async () => {
    const services = await renderHub({ scenarios });
    await press('Instagram website');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(queryPage()).toBeUndefined();

    await advanceClock(services, 1);
    await press('Continue');

    expect(getPage().urls).toEqual(['https://www.instagram.com/']);
  });

  test('"Not now" returns to the hub', async () => {
    await renderHub({ scenarios });
    await press('Instagram messages');

    await press('Not now');

    expect(screen.getByRole('heading', { name: 'Social' })).toBeOnTheScreen();
    expect(queryPage()).toBeUndefined();
  });

  test('comes before a link from another platform', async () => {
    const services = await renderHub({ scenarios });
    await press('X website');

    await followLink(POST_URL);
    expect(queryPause()).toBeOnTheScreen();

    await advanceClock(services, 1);
    await press('Continue');
    expect(getPage().urls).toEqual([POST_URL]);
  });

  test('comes before a widget row, also while another platform is open', async () => {
    const services = await renderHub({ scenarios });
    await press('X website');

    await tapWidgetRow(services, 'Instagram');

    expect(queryPause()).toBeOnTheScreen();
  });

  test('comes again when a widget row returns to the open website', async () => {
    const services = await renderApp({ scenarios });
    await tapWidgetRow(services, 'Instagram');
    await advanceClock(services, 1);
    await press('Continue');

    await tapWidgetRow(services, 'Instagram');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('does not interrupt the visit in which it is turned on', async () => {
    await renderHub();
    await press('Instagram website');
    await press('Filters');

    await press('Pause before opening', 'switch');

    expect(getPage().loadCount).toBe(1);
  });
});

describe('a platform closed by a rule', () => {
  const scenarios = [onboarded, activeProtection, filteredInstagramEntry, eveningBlock];

  test('a time block closes only its platforms, also after a restart', async () => {
    const services = await renderHub({ scenarios: [...scenarios, lateEvening] });

    await restartApp(services);
    await press('Social', 'tab');

    expect(['Instagram', 'YouTube'].map(getTileStatus)).toEqual(['Closed until 06:00', '3 filters on']);
  });

  test('a reached daily limit closes it until midnight', async () => {
    await renderHub({ scenarios: [onboarded, activeProtection, reachedVideoLimit] });

    expect(getTileStatus('YouTube')).toBe('Closed until midnight');
  });

  test('a blocking Focus closes it until the session ends', async () => {
    const services = await renderHub({ scenarios: [onboarded, activeProtection, focusApps, runningFocus] });
    expect(getTileStatus('Reddit')).toBe('Closed until 12:25');

    await advanceClock(services, 25);

    expect(getTileStatus('Reddit')).toBe('2 filters on');
  });

  test('a rule that is inactive for lack of a plan closes nothing', async () => {
    await renderHub({ scenarios: [onboarded, eveningBlock, lateEvening] });

    expect(getTileStatus('Instagram')).toBe('3 filters on');
  });

  test('an open page closes as the rule begins', async () => {
    const services = await renderHub({
      services: createFakeServices({ startTime: '2027-01-20T21:59:00Z' }),
      scenarios,
    });
    await press('Instagram website');
    expect(queryPage()).toBeDefined();

    await advanceClock(services, 1);

    expect(queryPage()).toBeUndefined();
    expect(screen.getByText('Your time block “Evening” is on.')).toBeOnTheScreen();
  });

  test.each(['Instagram website', 'Instagram messages'])(
    'the "%s" button loads nothing',
    async buttonName => {
      await renderHub({ scenarios: [...scenarios, lateEvening] });

      await press(buttonName);

      expect(screen.getByRole('heading', { name: 'Closed until 06:00' })).toBeOnTheScreen();
      expect(queryPage()).toBeUndefined();
    },
  );

  test('a link from another platform loads nothing', async () => {
    await renderHub({ scenarios: [...scenarios, lateEvening] });
    await press('X website');

    await followLink(POST_URL);

    expect(screen.getByRole('heading', { name: 'Closed until 06:00' })).toBeOnTheScreen();
    expect(getPage().urls).toEqual(['https://x.com/home']);
  });

  test('a widget row loads nothing', async () => {
    const services = await renderApp({ scenarios: [...scenarios, lateEvening] });

    await tapWidgetRow(services, 'Instagram');

    expect(screen.getByRole('heading', { name: 'Closed until 06:00' })).toBeOnTheScreen();
    expect(queryPage()).toBeUndefined();
  });

  test('the pause comes again when the rule ends', async () => {
    const services = await renderHub({ scenarios: [...scenarios, instagramPause] });
    await press('Instagram website');
    await advanceClock(services, 1);
    await press('Continue');
    await advanceClock(services, 10 * 60);

    await advanceClock(services, 8 * 60);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

test('a platform chosen in a rule’s editor closes with that rule', async () => {
  await renderApp({ scenarios: [onboarded, activeProtection, eveningBlock, lateEvening] });
  await press('Rules', 'tab');
  await press('Evening');
  await press('Close Reddit in Social', 'checkbox');
  await press('Close TikTok in Social', 'checkbox');

  await press(/^Save/);
  await press('Social', 'tab');

  expect(['Reddit', 'TikTok'].map(getTileStatus)).toEqual(['Closed until 06:00', '2 filters on']);
});
