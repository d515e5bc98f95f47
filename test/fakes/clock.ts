import {add, type Duration} from 'date-fns';
import type {Clock} from '../../src/types/services';

/** Text with a time and no offset, such as `2027-03-10T12:00`, is local time. */
type Moment = string | number | Date;

export class FakeClock implements Clock {
  private time: number;

  constructor(start: Moment = '2027-03-10T12:00') {
    this.time = new Date(start).getTime();
  }

  now = () => this.time;

  set(moment: Moment) {
    this.time = new Date(moment).getTime();
  }

  advance(duration: Duration) {
    this.set(add(this.time, duration));
  }
}
