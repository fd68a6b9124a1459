/** One way to coach a fault. */
export interface Cue {
  cue: string;
  /** Follows "Drill: ". */
  drill: string;
  /** The drill's weight, as a share of the working weight. */
  weightShare: number;
}

/** Each fault's cues. A report gives the first. The rest are for when that one has not helped. */
export const CUES = {
  'rounded-back': [
    {
      cue: 'Breathe in, brace and lift your chest before the bar moves.',
      drill: '3 sets of 5, three seconds up and three down.',
      weightShare: 0.6,
    },
    {
      cue: 'Pull the slack out of the bar, and tuck your shoulder blades towards your hips.',
      drill: '3 sets of 3, paused for two seconds just off the floor.',
      weightShare: 0.65,
    },
  ],
  'early-hip-rise': [
    {
      cue: 'Push the floor away, and bring your chest up with your hips.',
      drill: '3 sets of 3, paused for two seconds just off the floor.',
      weightShare: 0.65,
    },
    {
      cue: 'Set your hips where the bar really leaves the floor, and build the pull slowly.',
      drill: '3 sets of 5 pulls to the knee only, holding your back angle.',
      weightShare: 0.6,
    },
  ],
  'squatted-start': [
    {
      cue: 'Start with your hips higher and your shoulders just ahead of the bar.',
      drill: '3 sets of 8 Romanian deadlifts, to learn the hinge.',
      weightShare: 0.5,
    },
    {
      cue: 'Push your hips back to reach the bar, then bend your knees only until your shins touch it.',
      drill: '6 singles, each set up afresh from standing.',
      weightShare: 0.6,
    },
  ],
  'stiff-legged-start': [
    {
      cue: 'Bend your knees until your shins touch the bar, then lift your chest.',
      drill: '6 singles, each set up afresh from standing.',
      weightShare: 0.6,
    },
    {
      cue: 'Pull your hips down to the bar, then start as if it were a leg press.',
      drill: '3 sets of 5 pulls to the knee only, driving with your legs.',
      weightShare: 0.6,
    },
  ],
  'bar-drift': [
    {
      cue: 'Start with the bar over mid-foot, and drag it up your legs.',
      drill: '3 sets of 3, paused at the knee with the bar touching your legs.',
      weightShare: 0.65,
    },
    {
      cue: 'Squeeze your armpits shut, and sweep the bar back into your thighs.',
      drill: '3 sets of 5 with a band pulling the bar forwards.',
      weightShare: 0.5,
    },
  ],
  'soft-lockout': [
    {
      cue: 'Drive your hips through, lock your knees and stand tall.',
      drill: '3 sets of 3, holding each lockout for three seconds.',
      weightShare: 0.7,
    },
    {
      cue: 'Once the bar passes your knees, squeeze your glutes until your hips meet it.',
      drill: '3 sets of 4 block pulls from just below the knee.',
      weightShare: 0.8,
    },
  ],
  'lean-back': [
    {
      cue: 'Finish by squeezing your glutes, with your ribs down.',
      drill: '3 sets of 3, holding each lockout for three seconds, shoulders over hips.',
      weightShare: 0.7,
    },
    {
      cue: 'Grow tall at the top, with your eyes level. The lift ends when you are upright.',
      drill: '3 sets of 5, slowing the last third of the pull.',
      weightShare: 0.6,
    },
  ],
  hitch: [
    {
      cue: 'Keep the bar moving: once it passes your knees, drive your hips forward.',
      drill: '5 sets of 2, as fast as you can pull them.',
      weightShare: 0.65,
    },
    {
      cue: 'Keep pushing your knees straight, and keep your shoulders over the bar for longer.',
      drill: '3 sets of 3, paused just below the knee.',
      weightShare: 0.7,
    },
  ],
  'bent-arms': [
    {
      cue: 'Keep your arms long, and take the slack out before you pull.',
      drill: '6 singles, tensing your triceps before each.',
      weightShare: 0.6,
    },
    {
      cue: 'Think of your arms as ropes, and turn your elbows to point behind you.',
      drill: '3 sets of 3, easing the bar off the floor over two seconds.',
      weightShare: 0.65,
    },
  ],
  'partial-range': [
    {
      cue: 'Take the plates to the floor on every rep, or log the set as Romanian or from blocks.',
      drill: '3 sets of 5 from a dead stop, letting the bar settle each time.',
      weightShare: 0.7,
    },
    {
      cue: 'Once the bar passes your knees on the way down, bend them until the plates land.',
      drill: '3 sets of 5, taking three seconds to lower each.',
      weightShare: 0.6,
    },
  ],
} satisfies Record<string, [Cue, Cue]>;

export type CheckId = keyof typeof CUES;
