// Sources for these instructions are listed in docs/content.md. Advice on which they disagree, such as pressure
// bandages and the height of the limb, is left out on purpose.

export const BITE_DO_STEPS = [
  'Move away from the snake.',
  'Get to a hospital or clinic now, and phone ahead.',
  'Keep the person calm and the bitten limb still. Splint it, and carry them if you can.',
  'If you are alone, walk. Do not run.',
  'Take off rings, watches and anything tight before swelling starts.',
  'Watch their breathing. Lay them on their left side in case they vomit.',
  'If breathing stops, give rescue breaths.',
  'Paracetamol can be taken for pain.',
];

export const BITE_DO_NOT_STEPS = [
  'Do not use a tourniquet.',
  'Do not cut or suck the bite.',
  'Do not use ice, heat or Condy’s crystals.',
  'Do not give antibiotics, anti-inflammatories, or herbal or traditional remedies.',
  'Do not give antivenom outside a hospital or clinic.',
  'Do not try to catch or kill the snake. One that looks dead can still bite. A description or a photo from a distance is enough.',
];

export const EYE_STEPS = [
  'Rinse at once, gently, with plenty of water for 15 to 20 minutes. With no water, use a bland liquid such as milk.',
  'Take out contact lenses. Do not rub the eyes.',
  'Wash venom off the skin, and check for a bite too.',
  'Then see a doctor. Untreated, the damage can blind.',
];
