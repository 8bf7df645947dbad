export type Dice = ReturnType<typeof createDice>;

export function createDice(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);

  function word(): number {
    let mixed = (state = (state + 0x6d2b79f5) | 0);
    mixed = Math.imul(mixed ^ (mixed >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return (mixed ^ (mixed >>> 16)) >>> 0;
  }

  const below = (limit: number) => Math.floor((word() / 2 ** 32) * limit);
  return {
    below,
    chance: (odds: number) => word() / 2 ** 32 < odds,
    pick: <T>(choices: readonly T[]) => choices[below(choices.length)]!,
    uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
  };
}

/** Each name as many times as its weight, to pick from. */
export function weighted<Name extends string>(weights: Record<Name, number>) {
  return (Object.keys(weights) as Name[]).flatMap((name) => Array<Name>(weights[name]).fill(name));
}
