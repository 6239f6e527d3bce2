import { contentSecurityPolicy } from 'helmet';

const [NONE, SELF] = ["'none'", "'self'"];

/** react-native-web adds its rules to an empty style element, and this is the hash of nothing. */
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const allowing = (more: Record<string, string[]> = {}) =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      styleSrc: [SELF],
      imgSrc: [SELF],
      fontSrc: [SELF],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
      ...more,
    },
  });

export const pagePolicy = allowing();

export const appPolicy = allowing({
  scriptSrc: [SELF],
  styleSrc: [SELF, EMPTY_STYLE],
  imgSrc: [SELF, 'data:'],
  connectSrc: [SELF],
  manifestSrc: [SELF],
  workerSrc: [SELF],
});
