import type { LegalDocument } from './legal-page'

export const TERMS_DOCUMENT: LegalDocument = {
  title: 'Terms',
  headline: 'Terms of use',
  summary: 'These apply together with the terms of the store that you got Skipline from. Your legal rights as a consumer are not affected.',
  sections: [
    {
      icon: 'crown-outline',
      tint: 'orange',
      title: 'Skipline Pro',
      paragraphs: [
        'Pro is a yearly subscription that unlocks On the Beat, Summit, Lift-off and cloud sync. Everything else is free.',
        'You see the price before you buy, and your store account is charged when you confirm. Pro renews every year unless you cancel at least 24 hours before the year ends. The store tells you before a price rises.',
      ],
    },
    {
      icon: 'autorenew',
      tint: 'sky',
      title: 'Cancelling and refunds',
      paragraphs: [
        'Cancel at any time with Manage subscription in Settings, or in your store account. You keep Pro until the paid year ends. Deleting the app or your Skipline account does not cancel it.',
        'The store handles refunds. When Pro ends or is refunded, its games lock and sync stops. Your workouts, scores and achievements stay on your phone.',
      ],
    },
    {
      icon: 'cellphone-link',
      tint: 'violet',
      title: 'Accounts and other phones',
      paragraphs: [
        'You need no Skipline account to buy Pro or to play. Restore brings Pro to another phone that uses the same store account.',
        'Cloud sync needs an account. A purchase belongs to one account at a time: Restore moves it to the one you are signed in to, and deleting that account releases it.',
      ],
    },
    {
      icon: 'heart-pulse',
      tint: 'rose',
      title: 'Jump safely',
      paragraphs: [
        'Skipping is hard exercise. Leave room around and above you, and stop if you feel pain or dizziness. If you are unsure whether it is safe for you, ask a doctor first.',
        'Counts and calories are estimates, not medical advice.',
      ],
    },
    {
      icon: 'handshake-outline',
      tint: 'green',
      title: 'Fair play',
      paragraphs: [
        'Choose an alias that is fit for everyone to read, and submit only jumps that you did yourself. Impossible scores are refused.',
        'Leaderboards, duels and sync need a connection and may sometimes be unavailable. Workouts and games work offline.',
      ],
    },
  ],
}
