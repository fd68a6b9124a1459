import { escape } from 'es-toolkit';

import { mailLink, page, type Operator } from './layout';

/** Change this with any change to what is stored or shown, and the app's privacy manifest too. */
export function privacyPage(operator: Operator): string {
  return page(
    'Privacy',
    `
<p>Chalkline keeps your training log and scores your form. It shows no advertising, does not track you
across apps, and sells nothing about you. It is run by ${escape(operator.name)}: ${mailLink(operator)}.</p>

<h2>What we keep</h2>
<ul>
<li><strong>Your account:</strong> e-mail address, display name, unit and, if you give it, bodyweight.
With Apple sign-in, also Apple's identifier and tokens for you.
<li><strong>Your sets:</strong> what you log or import, notes included. An imported file is not kept, but each
imported set's exercise, date, weight and reps stay until you undo the import or delete your account, so
that it is never doubled.
<li><strong>Your videos:</strong> a copy with no sound or location, the body positions found in it, and its
scores. The original is deleted once it is scored and copied. A fingerprint of the video, too coarse to
show you, stops it from verifying a second set. That and the set's date stay until you delete your account.
<li><strong>Moderation:</strong> the rows that you report, the lifters that you hide, and any report or
decision about your own rows.
</ul>
<p>Videos are scored by software on our own server, and train no model. Your IP address is kept only as a
keyed hash, for about a day at most, to limit abuse.</p>

<h2>What other lifters see</h2>
<p>While you are on the leaderboard: your display name, rank and result, the weight and reps behind it, and
whether it is verified. Never your e-mail address, bodyweight, notes or videos. You can leave the
leaderboard in Profile. To settle a report, we may look at your sets and bodyweight.</p>

<h2>Who else receives data</h2>
<ul>
<li><strong>Our mail provider</strong> gets your address, to deliver your sign-in code.
<li><strong>Apple</strong> confirms your sign-in, if you sign in with Apple.
<li><strong>Bugsnag</strong> gets a report when the app fails: the error, the app's version, the phone's
model and system, and a random id. No report holds your account, sets, notes or videos.
</ul>

<h2>Your choices</h2>
<p>Your data stays until you delete it. Deleting a set deletes its video and scores. In Profile you can
correct your details, export your log, and <a href="delete-account">delete your account</a>. For anything
else, write to ${mailLink(operator)}.</p>
<p>Of a deleted account we keep only its dead sign-in tokens, linked to nobody, so that your other phones
learn to erase their copy. The keyed hashes that limit abuse go within about a day, and Apple's token once
we have revoked it.</p>`,
  );
}
