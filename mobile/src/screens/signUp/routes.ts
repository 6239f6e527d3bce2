export type SignUpRoutes = {
  SignUp: undefined;
};
