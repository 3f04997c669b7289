export const safety = {
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      'Neither of you will be able to message the other, connect, or add the other to a line-up or team. They won’t be notified.',
    done: '{{name}} is blocked',
  },
  unblock: { action: 'Unblock', actionFor: 'Unblock {{name}}', done: '{{name}} is unblocked' },
  report: {
    title: {
      user: 'Report player',
      message: 'Report message',
      team: 'Report team',
      match: 'Report match',
      tournament: 'Report tournament',
    },
    question: 'What’s wrong? A moderator will review it, and your name isn’t shared.',
    reasonLabel: 'Reason',
    reasons: {
      abuse: 'Abuse or harassment',
      inappropriate: 'Offensive content',
      spam: 'Spam or a scam',
      impersonation: 'Pretending to be someone else',
      false_result: 'Made-up match or result',
      other: 'Something else',
    },
    details: 'Details (optional)',
    reasonRequired: 'Choose a reason',
    send: 'Send report',
    done: 'Report sent. Thank you.',
  },
  dispute: {
    action: 'I didn’t play',
    description: 'Take yourself out of this match',
    title: 'You didn’t play in this match?',
    message:
      'A guest takes your place, and the match leaves your history and rating. The recorder can’t list you again until you connect. This can’t be undone.',
    confirm: 'Take me out',
    done: 'You’re no longer in this match',
  },
} as const;
