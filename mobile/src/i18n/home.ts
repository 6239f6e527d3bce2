import { strings } from '.';

export const homeText = strings('home', {
  hello: ['Hello, {{name}}', '{{name}} 님, 안녕하세요'],
});
