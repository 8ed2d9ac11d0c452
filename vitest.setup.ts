import fc from 'fast-check';

// One seed, so that a property that fails anywhere fails everywhere.
fc.configureGlobal({ seed: 20_270_106 });
