import type {ReminderTarget} from '../../src/types/services';
import {storeSampleHousehold} from '../sample/sampleHousehold';
import {standIns} from '../standIns';
import {conditions} from '../standIns/conditions';
import {tapReminder} from '../standIns/reminders';
import {secrets, storage} from '../standIns/storage';

/** What the panel beside the frame, or a browser test, can do to the phone. */
export interface PhoneControls {
  conditions: typeof conditions;
  tapReminder(target: ReminderTarget): void;
  finishSaving(): Promise<void>;
  reset(): Promise<void>;
  loadSample(): Promise<void>;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}

/** A read queues behind the write under way, so two equal reads mean that none is left. */
async function finishSaving(): Promise<void> {
  let before: string | undefined;
  let stored: string | undefined;
  do {
    before = stored;
    stored = JSON.stringify(await storage.getMany(await storage.getAllKeys()));
  } while (stored !== before);
}

async function erase(): Promise<void> {
  await Promise.all([storage.clear(), secrets.clear()]);
  conditions.persist.clearStorage();
}

function addSample(): Promise<void> {
  conditions.setState({wasAskedForNotifications: true});
  return storeSampleHousehold(standIns);
}

export function offerControls(stopApp: () => void): void {
  async function restartAfter(work: () => Promise<void>): Promise<void> {
    stopApp();
    await work();
    location.reload();
  }

  window.phone = {
    conditions,
    tapReminder,
    finishSaving,
    reset: () => restartAfter(erase),
    loadSample: () => restartAfter(addSample),
  };
  parent.dispatchEvent(new CustomEvent('phonestarted', {detail: window.phone}));
}
