/** A seeded source of chance (the Park-Miller generator). */
export function createDice(seed) {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  const roll = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = limit => Math.floor(roll() * limit);
  const pick = items => items[below(items.length)];
  return {
    below,
    pick,
    chance: odds => roll() < odds,
    /** One of `[weight, value]`. */
    weighted: options =>
      pick(options.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}

/** Carries calls and their replies, and loses, repeats and holds them back until `heal`. */
export function createWire(dice) {
  const held = [];
  const running = new Set();
  const counts = { lost: 0, repeated: 0, held: 0 };
  let isHealed = false;

  function run(perform) {
    const call = Promise.resolve().then(perform);
    const ended = call.catch(() => {}).then(() => running.delete(ended));
    running.add(ended);
    return call;
  }

  async function travel(fail) {
    if (!isHealed && dice.chance(0.12)) {
      counts.held += 1;
      await new Promise(arrive => held.push(arrive));
    }
    if (!isHealed && dice.chance(0.06)) {
      counts.lost += 1;
      await fail();
    }
  }

  return {
    counts,
    /** `fail` throws what the caller sees when a message is lost. */
    async carry(perform, fail) {
      if (!isHealed && dice.chance(0.1)) {
        // A copy that turns up late, whatever became of the first.
        counts.repeated += 1;
        held.push(() => run(perform));
      }
      await travel(fail);
      const reply = await run(perform);
      await travel(fail);
      return reply;
    },
    releaseOne: () => held.splice(dice.below(held.length), 1)[0]?.(),
    async heal() {
      isHealed = true;
      held.splice(0).forEach(release => release());
      await Promise.all(running);
    },
  };
}
