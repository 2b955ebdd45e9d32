export interface HelpTopic {
  question: string;
  answer: string;
}

export const HELP_TOPICS: HelpTopic[] = [
  {
    question: 'How do I start an action?',
    answer:
      'Tap its tile on the Actions tab, then Start. Keep the screen open for the five-second countdown. Until it reaches zero you can cancel, and nobody is alerted.',
  },
  {
    question: 'What if I started one by mistake?',
    answer:
      'Open the event and flag it as started by mistake. That tells the administrators. Only they can end an event.',
  },
  {
    question: 'How do I call for help?',
    answer:
      'During an event, open it from the red banner and tap I Need Help. At other times, start Assistance. If a life may be at risk, call emergency services first.',
  },
  {
    question: 'Will my phone give me away in a Lockdown?',
    answer:
      'After the one alarm, Musterbell turns dark and stays silent, unless another real event starts. It cannot silence calls or other apps, so silence your phone as well.',
  },
  {
    question: 'What happens without a connection?',
    answer:
      'You cannot start an action: use your building alarm and call emergency services. Your status, messages and roll calls wait on your phone, marked as not sent, and go out when the app is back online.',
  },
  {
    question: 'Why did I not hear an alert?',
    answer:
      'Look for a warning at the top of Profile, and tap it to open your phone’s settings. Then send yourself a test notification. Some phones stay quiet on silent or Do Not Disturb, and a browser alerts only while Musterbell is open in it.',
  },
  {
    question: 'Who can change my name, school or role?',
    answer: 'A district administrator. The change reaches your app at once.',
  },
];
