// APIs that the app's runtime has and the standalone Hermes 0.12 lacks.
import 'abort-controller/polyfill';

// eslint-disable-next-line no-extend-native -- built into Hermes since React Native 0.71
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});
