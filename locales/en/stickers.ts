export const STICKERS_MESSAGES = {
  pack: { love: "Love", party: "Party", animals: "Animals", treats: "Treats" },
  unknownName: "Sticker",
  name: {
    heart: "Happy heart", heartPair: "Cuddling hearts", loveLetter: "Love letter", bouquet: "Bouquet", sprig: "Potted sprig", sun: "Sunshine", moon: "Sleepy moon", rainbow: "Rainbow", rainCloud: "Sad cloud", mendedHeart: "Mended heart",
    cake: "Birthday cake", balloons: "Balloons", gift: "Present", partyHat: "Party hat", popper: "Party popper", cheers: "Clinking glasses", ring: "Diamond ring", crown: "Crown", star: "Gold star", cupcake: "Cupcake",
    bear: "Bear with a heart", bunny: "Bunny", cat: "Cat in love", puppy: "Puppy", penguin: "Penguin in a scarf", frog: "Frog with a crown", fox: "Sleeping fox", bee: "Bumblebee", whale: "Whale", chick: "Hatching chick",
    coffee: "Cup of coffee", toast: "Buttered toast", strawberry: "Strawberry", cherries: "Pair of cherries", avocado: "Avocado", iceCream: "Ice cream", doughnut: "Doughnut", pizza: "Slice of pizza", bubbleTea: "Bubble tea", popcorn: "Popcorn",
  },
} as const;
