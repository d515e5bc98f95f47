/** The calls that leave a mark on the disk, in the keychain or on the server. */
const STEPS = new Set([
  'setMany',
  'removeMany',
  'set',
  'remove',
  'signIn',
  'createHousehold',
  'deleteHousehold',
  'redeemInvite',
  'removeMember',
  'rotateKey',
  'sendParcel',
]);

const forever = () => new Promise(() => {});

/** One run of the app. Once it is killed, none of its calls starts or returns. */
export class Process {
  isKilled = false;
  private stepsLeft = Infinity;

  /** That step still takes effect, but the app never hears of it. */
  killAfterStep(step: number) {
    this.stepsLeft = step;
  }

  guard<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const value = Reflect.get(target, name);
        return typeof value === 'function'
          ? (...args: unknown[]) =>
              this.call(String(name), () => value.apply(target, args))
          : value;
      },
    });
  }

  private call(name: string, run: () => unknown) {
    if (this.isKilled) {
      return name.startsWith('watch') ? () => {} : forever();
    }
    const result = run();
    if (STEPS.has(name) && --this.stepsLeft === 0) {
      this.isKilled = true;
    }
    return result instanceof Promise
      ? result.finally(() => (this.isKilled ? forever() : undefined))
      : result;
  }
}
