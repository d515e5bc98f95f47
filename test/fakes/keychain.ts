import type {Keychain} from '../../src/types/services';

export class FakeKeychain implements Keychain {
  secrets = new Map<string, string>();

  async get(name: string) {
    return this.secrets.get(name) ?? null;
  }

  async set(name: string, secret: string) {
    this.secrets.set(name, secret);
  }

  async remove(name: string) {
    this.secrets.delete(name);
  }

  async names() {
    return [...this.secrets.keys()];
  }
}
