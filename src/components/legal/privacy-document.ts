import type { LegalDocument } from './legal-page'

export const PRIVACY_DOCUMENT: LegalDocument = {
  title: 'Privacy',
  headline: 'Your jumps stay with you',
  summary: 'Skipline sends nothing to its server until you sign in. It has no adverts, analytics or tracking.',
  sections: [
    {
      icon: 'camera-outline',
      tint: 'orange',
      title: 'Camera and motion',
      paragraphs: [
        'Camera pictures are read on your phone to find your pose, then thrown away. They are never recorded and never leave the device.',
        'Motion from your phone, watch or earbuds is used only for counting. A workout keeps its counts and times, not the readings.',
      ],
    },
    {
      icon: 'cellphone-lock',
      tint: 'sky',
      title: 'On your phone',
      paragraphs: [
        'Workouts, scores, plans, achievements, your weight and your settings are stored on this phone.',
        'If your phone backs itself up, for example to iCloud or Google, that backup includes Skipline’s data. You control it in your phone’s settings.',
      ],
    },
    {
      icon: 'account-outline',
      tint: 'violet',
      title: 'If you sign in',
      paragraphs: [
        'An account is needed only for cloud sync, leaderboards and duels. The server keeps your email address to send sign-in codes, and your alias. It uses your network address to limit repeated requests.',
        'With cloud sync on, it keeps your workouts and achievements for your other phones. No other player can see them.',
        'If you join the leaderboards or play a duel, it keeps your jump counts, speed scores, challenges and duel results. Other players see your alias and scores, never your email address.',
      ],
    },
    {
      icon: 'heart-pulse',
      tint: 'rose',
      title: 'Health and game services',
      paragraphs: [
        'With your permission, Skipline writes workouts to Apple Health or Health Connect. Deleting a workout removes the copy that Skipline wrote.',
        'If you connect Game Center or Google Play Games, your scores go to that service under its own privacy policy, and your player ID is linked to your account so that friends can find you. Your friends’ player IDs are sent to look them up, and are not kept.',
      ],
    },
    {
      icon: 'credit-card-outline',
      tint: 'green',
      title: 'Purchases',
      paragraphs: [
        'Your phone’s app store takes the payment, so Skipline never sees your card. The app asks the store whether you have Pro. When you are signed in, the store’s receipt goes to the server to confirm Pro for your account.',
      ],
    },
    {
      icon: 'trash-can-outline',
      tint: 'amber',
      title: 'Deleting your data',
      paragraphs: [
        '“Delete all data” in Settings signs you out and clears this phone. It leaves your cloud copy as it is.',
        '“Delete account” removes everything the server holds about you.',
      ],
    },
  ],
}
