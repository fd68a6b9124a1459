import { mailLink, page, type Operator } from './layout';

export function deleteAccountPage(operator: Operator): string {
  return page(
    'Deleting your account',
    `
<p>Deleting takes effect at once and cannot be undone. To keep your log, export it from Profile first.</p>

<h2>In the app</h2>
<ol>
<li>Open <strong>Profile</strong>.
<li>Tap <strong>Delete account</strong>, and confirm.
</ol>

<h2>Without the app</h2>
<p>Write to ${mailLink(operator)} from the address that you sign in with. We check with you at that
address, then delete the account.</p>

<h2>What goes</h2>
<p>Your e-mail address and profile, every set, note, video and score, your places on the leaderboard, and
your reports. Copies in our backups go when those backups are replaced. Cards, clips and exports that you
have shared stay where you put them.</p>
<p>We keep only your dead sign-in tokens, with nothing to say whose they were, so that your other phones
learn of the deletion and clear themselves. The keyed hashes that limit abuse go within about a day, and
Apple's token once we have revoked it.</p>

<h2>If you signed in with Apple</h2>
<p>Should Chalkline still be listed in your iPhone's Settings, under your name and then
<strong>Sign in with Apple</strong>, you can remove it there.</p>

<p><a href="privacy">Read the privacy page</a></p>`,
  );
}
