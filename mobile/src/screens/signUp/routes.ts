export type SignUpRoutes = {
  SignUp: undefined;
  Legal: { document: 'terms' | 'privacy' };
};
