import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../../src/store/householdActions';
import {handOver} from '../../../src/store/sharingActions';
import {renderApp} from '../../support/renderApp';
import {
  familyOnScreen,
  openHousehold,
  sees,
  seesLabel,
  until,
} from '../../support/sharing/screens';
import {fill, openTab, settle, tap} from '../../support/user';

const {openPrivateHome, openAsOwnerWithBen, openAsMember} = familyOnScreen();

async function createAs(name: string) {
  await openHousehold();
  await tap('Create shared household');
  await fill('Your name', name);
  await tap('Start sharing');
}

describe('a private home', () => {
  test('says that sharing is not set up when the app has no server', async () => {
    await renderApp({seed: app => addHousehold(app, 'Flat')});
    await openHousehold();
    expect(screen.getByText('Sharing is not set up')).toBeOnTheScreen();
  });

  test('warns about losing every phone before it is shared', async () => {
    await openPrivateHome();
    await openHousehold();
    await tap('Create shared household');
    expect(screen.getByText(/nobody can recover/)).toBeOnTheScreen();
  });

  test('leaves the server alone until sharing starts', async () => {
    const {cloud} = await openPrivateHome();
    await openHousehold();
    await tap('Create shared household');
    expect(cloud.isLoaded).toBe(false);
  });

  test('is not shared without a name', async () => {
    const {app} = await openPrivateHome();
    await createAs('  ');
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(app.getState().sharing.size).toBe(0);
  });

  test('is owned by whoever shares it', async () => {
    await openPrivateHome();
    await createAs(' Ann ');
    await seesLabel('Ann (you), Owner');
  });

  test('offers no invite while it is shared offline', async () => {
    const {services} = await openPrivateHome();
    await settle(() => services.network.setOnline(false));
    await createAs('Ann');
    await sees('You can invite people after the first sync.');
    expect(screen.queryByRole('button', {name: 'Invite'})).toBeNull();
  });
});

describe('the owner', () => {
  async function openBensSheet({isOnline = true} = {}) {
    const phone = await openAsOwnerWithBen();
    await settle(() => phone.services.network.setOnline(isOnline));
    await openHousehold();
    await tap('Ben, Member');
    return phone;
  }

  test('removes a member', async () => {
    const {ben} = await openBensSheet();
    await tap('Remove');
    await tap('Remove member');
    await until(() => expect(ben.state).toBe('removed'));
  });

  test('can back out of a removal', async () => {
    const {ben} = await openBensSheet();
    await tap('Remove');
    await tap('Cancel');
    expect(ben.state).toBe('synced');
  });

  test('sees that a removal made offline is still to happen', async () => {
    await openBensSheet({isOnline: false});
    await tap('Remove');
    await tap('Remove member');
    await seesLabel('Ben, Will be removed at the next sync');
  });

  test('hands the household over', async () => {
    await openBensSheet();
    await tap('Hand over');
    await tap('Make owner');
    await seesLabel('Ben, Owner');
  });

  test('is told why handing over fails offline', async () => {
    await openBensSheet({isOnline: false});
    await tap('Hand over');
    await tap('Make owner');
    await sees('This phone has no internet connection.');
  });

  test('stops sharing for everyone', async () => {
    const {ben} = await openAsOwnerWithBen();
    await openHousehold();
    await tap('Stop sharing');
    await tap('Stop for everyone');
    await until(() => expect(ben.state).toBe('removed'));
  });
});

describe('a member', () => {
  test('sees in Settings how many share the home', async () => {
    await openAsMember();
    await openTab('Settings');
    await seesLabel('Household, 2 members');
  });

  test('sees everyone with their role', async () => {
    await openAsMember();
    await openHousehold();
    await seesLabel('Ann, Owner');
    await seesLabel('Ben (you), Member');
  });

  test('has none of the owner’s controls', async () => {
    await openAsMember();
    await openHousehold();
    expect(
      screen.queryAllByRole('button', {name: /^(Invite|Stop sharing|Ann)/}),
    ).toHaveLength(0);
  });

  test('changes their name for everyone', async () => {
    const {ann} = await openAsMember();
    await openHousehold();
    await tap('Your name, Ben');
    await fill('Your name', 'Benjamin');
    await tap('Save');
    await until(() => expect(ann.memberNames).toEqual(['Ann', 'Benjamin']));
  });

  test('leaves the household', async () => {
    const {ann} = await openAsMember();
    await openHousehold();
    await tap('Leave');
    await tap('Leave household');
    await until(() => expect(ann.memberNames).toEqual(['Ann']));
  });

  test('keeps a private copy after leaving', async () => {
    await openAsMember();
    await openHousehold();
    await tap('Leave');
    await tap('Leave household');
    await sees('Share “Maple Street”');
  });

  test('is warned before leaving with changes unsent', async () => {
    const {services} = await openAsMember();
    await settle(() => services.network.setOnline(false));
    await tap('Use one roll in Main bath');
    await openHousehold();
    await tap('Leave');
    await sees(/1 change from this phone will never reach the others/);
  });

  test('does not stop the sharing by leaving just as they become the owner', async () => {
    const {ann, cloud} = await openAsMember();
    await openHousehold();
    await tap('Leave');
    await settle(() => handOver(ann.app, ann.home.id, cloud.uid!));
    await tap('Leave household');
    await seesLabel('Ben (you), Owner');
  });

  test('who becomes the owner while asked to delete all data deletes nothing', async () => {
    const {app, ann, cloud} = await openAsMember();
    await openTab('Settings');
    await tap('Delete all data');
    await settle(() => handOver(ann.app, ann.home.id, cloud.uid!));
    await tap('Delete');
    await sees('You have just become the owner. Hand over before you leave.');
    expect(app.getState().households.size).toBe(1);
  });
});
