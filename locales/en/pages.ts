export const PAGES_MESSAGES = {
  documentTitle: "{{title}} · Lovesprig",
  operator: "This server is run by {{operatorName}}",
  /** Replaces `operatorName` in the sections below, so every one of them must accept this form. */
  unnamedOperator: "the operator of this server",
  join: {
    title: "You’re invited",
    summary: "Swap little drawings and photos, and grow a plant together. Lovesprig is just for you two.",
    open: "Open Lovesprig",
    incomplete: "This link is missing its code. Ask your partner to send it again.",
    withoutScript: "Open Lovesprig, choose “I have a code”, and paste this page’s address.",
    installTitle: "New to Lovesprig?",
    installText: "Get the app, then come back and open this link again.",
    noInstallLink: "Ask your partner where to get the app, then open this link again.",
    installIos: "Get it for iPhone",
    installAndroid: "Get it for Android",
  },
  privacy: {
    title: "Privacy policy",
    link: "Privacy",
    summary: "What Lovesprig keeps, who can see it, and how to remove it.",
  },
  terms: {
    title: "Terms of use",
    link: "Terms",
    summary: "What you can expect from Lovesprig, and what it asks of you.",
  },
  support: {
    title: "Help and reports",
    link: "Help",
    summary: "Reports go to whoever runs this server.",
    noContact: "This server lists no contact. Ask the person who gave you its address.",
    problem: { action: "Report a problem", subject: "Lovesprig problem report" },
    abuse: { action: "Report abuse", subject: "Lovesprig abuse report" },
  },
  "delete-account": {
    title: "Delete your account",
    link: "Delete account",
    summary: "You can delete your Lovesprig account here, or in the app’s Settings.",
    refused: "That username and password don’t match an account.",
    /** `waitTime` is a phrase such as "in 15 minutes". */
    limited: "Too many attempts. Try again {{waitTime}}.",
    unavailable: "Can’t reach Lovesprig right now. Please try again.",
    forgottenPassword: "Forgot your password? Reset it in the app with your recovery key.",
    withoutScript: "This form needs JavaScript. Turn it on, or delete your account in the app.",
    result: "Your notes are gone, and your phones are signed out. Take care.",
  },
  section: {
    operator: {
      title: "Who is responsible",
      text: "Your data is held by {{operatorName}}, and is used only to provide Lovesprig to you and your partner.",
    },
    readers: {
      title: "Who can read your notes",
      text: "You and your current partner. There is no feed and no public link. Notes are not end-to-end encrypted, so anyone with access to this server or its backups could read them too. Your partner also sees your name, your time zone, when you saw a note and whether you pay for Premium, and can save copies of your notes. When you draw together, your partner sees that you are there, and each stroke is stored and shared before you send it.",
    },
    storedData: {
      title: "What is stored",
      text: "Your username, name, time zone, settings and subscription; your notes, photos, reactions, dates and plant; and the model and last use of each phone that is signed in. Your password and recovery key are stored only as hashes. Location and camera details are removed from photos. No email address, phone number or contact list is collected.",
    },
    tracking: {
      title: "No ads, no tracking",
      text: "The app talks only to this server. It has no advertising or analytics, and these pages set no cookies. A hash of your IP address is kept for up to an hour to limit repeated attempts, and the server’s host may log the address. If you buy Premium, the payment provider receives your user id. Your payment details never reach this server.",
    },
    retention: {
      title: "How long it is kept",
      text: "A note stays until its sender deletes it. After unpairing, everything you shared is unreachable at once, and is erased {{dayCount}} days later. Deleting your account erases it, and the notes you sent, right away. Copies remain in backups until those are deleted.",
    },
    phone: {
      title: "On your phone",
      text: "Recent notes and drafts are kept in the app’s private storage until you sign out. A widget shows the latest note to anyone who sees your home screen. In Settings, you can hide it and lock the app.",
    },
    rights: {
      title: "Your choices",
      text: "In Settings, you can export your notes, change your name, unpair or delete your account at any time. For any other request about your data, contact {{operatorName}}.",
    },
    agreement: {
      title: "This agreement",
      text: "These terms are between you and {{operatorName}}. You accept them by creating an account. You must be old enough to agree to them where you live.",
    },
    account: {
      title: "Your account",
      text: "Keep your password and recovery key to yourself. If you lose both, your account can’t be recovered.",
    },
    ownership: {
      title: "Your notes are yours",
      text: "You keep every right to what you send. You allow this server to store it and show it to your partner, and nothing else.",
    },
    conduct: {
      title: "Be kind",
      text: "Abuse is not tolerated. Don’t send anything unlawful, threatening or harassing, anything that exploits a child, or intimate pictures of anyone without their consent. Don’t disrupt the service or use another person’s account. An account that breaks these rules can be removed.",
    },
    premium: {
      title: "Premium",
      text: "Where Premium is offered, one subscription covers both partners. It renews at the price shown at checkout until you cancel it. Unpairing or deleting your account doesn’t cancel it.",
    },
    availability: {
      title: "No guarantees",
      text: "The service is provided as it is, without warranty, as far as the law allows. It can be interrupted, changed or closed, so export the notes that you want to keep. Nothing here limits your rights as a consumer.",
    },
    termination: {
      title: "Leaving, and changes",
      text: "You can delete your account at any time. When these terms change, the new version appears on this page.",
    },
    problem: {
      title: "If something isn’t working",
      text: "Say what you did and what happened. Add your kind of phone, and the version from the bottom of Settings. Never send your password or recovery key.",
    },
    abuse: {
      title: "If someone is hurting you",
      text: "Send your username, and say what happened and when. Unpairing in Settings stops their notes at once, but also takes away the old ones, so export any that you may need first. If that person runs this server, they would see your report, so ask someone you trust for help instead. If you’re in danger, call your local emergency number.",
    },
    deletedData: {
      title: "What is deleted",
      text: "Your account, and every note and date you added, are erased right away. Your pairing ends, and the rest of what you shared is erased {{dayCount}} days later. Copies remain in backups until those are deleted.",
    },
    beforeDeletion: {
      title: "Before you go",
      text: "Export your notes in the app if you want to keep them. If you subscribe to Premium, cancel it first, or it keeps renewing.",
    },
  },
} as const;
