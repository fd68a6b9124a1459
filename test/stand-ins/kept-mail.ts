import type { Mailer } from '../../apps/api/src/infrastructure/dependencies';

/** A mailer that keeps each address's latest code instead of sending it. */
export class KeptMail implements Mailer {
  private readonly codes = new Map<string, string>();

  async sendSignInCode(email: string, code: string) {
    this.codes.set(email, code);
  }

  codeFor(email: string) {
    const code = this.codes.get(email);
    if (!code) throw new Error(`No code was sent to ${email}.`);
    return code;
  }
}
