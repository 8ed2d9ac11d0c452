import fc from 'fast-check';

// One seed, so that a property that fails anywhere fails everywhere.
// Shrinking a whole career takes minutes, so it is asked for with SHRINK=1.
fc.configureGlobal({ seed: 20_270_106, endOnFailure: !process.env.SHRINK });
