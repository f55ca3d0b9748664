export const CARDS_MESSAGES = {
  template: {
    birthday: { name: "Birthday", title: "Happy birthday!", message: "You’re my favourite wish" },
    anniversary: { name: "Anniversary", title: "Happy anniversary", message: "I’d choose you all over again" },
    goodMorning: { name: "Good morning", title: "Good morning", message: "You were my first thought" },
    sorry: { name: "Sorry", title: "I’m sorry", message: "Can I make it up to you?" },
    goodNight: { name: "Good night", title: "Sweet dreams", message: "Save me a spot in them" },
    missYou: { name: "Miss you", title: "I miss you", message: "A whole ocean’s worth" },
    thankYou: { name: "Thank you", title: "Thank you", message: "For all the little things" },
    dateNight: { name: "Date night", title: "Date night?", message: "You, me and too many snacks" },
  },
  idea: {
    firstMeeting: "Draw the place where you first met",
  },
} as const;
