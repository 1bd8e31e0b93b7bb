import type { RouteParams } from '../../types/routes';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
  link?: { label: string; url: string };
}

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary: 'No account, no adverts and no tracking. We receive only the feedback you choose to send.',
  sections: [
    {
      heading: 'On your iPhone',
      text: 'Your launcher, designs, rules, Focus sessions, Borrow history, calm days and check-ins are stored on your iPhone. They are part of its backups, if you make them. We never see them.',
    },
    {
      heading: 'Screen Time',
      text: 'When you choose apps to block, iOS gives Quietline anonymous references instead of their names. Quietline learns when you near or reach a daily limit. Your weekly usage is drawn by iOS, in a chart that the app itself cannot read. None of this leaves your iPhone.',
    },
    {
      heading: 'Social websites',
      text: 'Websites that you open in Quietline connect straight to their owners, whose privacy policies apply. Their cookies stay on your iPhone until you sign out or reset. Filters change what a page shows and tell the app only whether they still work. Quietline never reads your passwords, and keeps no record of your messages or of what you view.',
    },
    {
      heading: 'Feedback',
      text: 'Sending feedback sends your message, the app version, and your iPhone model and iOS version. Logs go too only if you attach them, and you see them first. They hold times, event names and error codes, and nothing you typed.\n\nOur server emails your message to us and then erases it, keeping only its random reference and delivery times for 30 days. It uses your IP address to limit repeated requests and does not store it. We use the email to improve Quietline, and to reply if you included an address.',
    },
    {
      heading: 'The plan',
      text: 'Apple handles payment. Quietline learns whether your plan is active and when it ends or renews. We never receive your name or payment details.',
    },
    {
      heading: 'Erasing your data',
      text: '“Reset all data” in Settings erases what Quietline keeps on your iPhone, apart from the status of your plan. To have an email erased, or to ask about this policy, send feedback that quotes part of your earlier message.',
    },
  ],
};

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: 'Quietline is licensed to you under Apple’s standard licence agreement and the terms below.',
  sections: [
    {
      heading: 'Free and paid features',
      text: 'The launcher, the Focus timer, filtered websites and check-ins are free. The plan adds time blocks, daily limits, Focus that blocks apps, Borrow, the change delay, and the choice of how social apps open.',
    },
    {
      heading: 'Your subscription',
      text: 'The plan is a monthly or yearly subscription, charged to your Apple Account at the price shown before you confirm. It renews automatically unless you cancel at least 24 hours before the period ends.\n\nYou can cancel under Subscriptions in the Settings app. Deleting Quietline or resetting its data does not cancel it. Apple handles refunds. When the plan ends, blocking stops and your rules are kept.',
    },
    {
      heading: 'What blocking can do',
      text: 'Blocking relies on Apple’s Screen Time, which can start or end a block late, and whose permission you can withdraw at any time. Quietline supports your own habits. It is not a parental control, a security tool or medical treatment. Keep any app that you may need in an emergency available.',
    },
    {
      heading: 'Other apps and websites',
      text: 'Quietline is not affiliated with the apps and websites that it opens, and their own terms apply. They can change without notice, so a launcher link or a filter may stop working. Filters apply only inside Quietline, and a direct link may bypass them.',
    },
    {
      heading: 'Your feedback',
      text: 'We may use ideas that you send to improve Quietline, without payment or obligation.',
    },
    {
      heading: 'Your rights',
      text: 'Nothing here limits the rights that consumer law gives you. For a question about these terms, send feedback from Settings and include your email address.',
    },
  ],
  link: {
    label: 'Read Apple’s licence agreement',
    url: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
};

export const LEGAL_DOCUMENTS: Record<RouteParams['Legal']['document'], LegalDocument> = {
  privacy: PRIVACY,
  terms: TERMS,
};
