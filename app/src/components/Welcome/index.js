import { useSelector } from "react-redux";
import { selectHasWorkspace, selectIsSignedIn } from "../../reducers/session";
import { Register } from "./Register";
import { ServerAddress } from "./ServerAddress";
import { SignIn } from "./SignIn";
import { Welcome } from "./Welcome";

export { Opening } from "./Opening";

const useIsOutside = () => !useSelector(selectHasWorkspace);
const useHasNoAccount = () => !useSelector(selectIsSignedIn);

export const groups = {
  Outside: {
    if: useIsOutside,
    screens: {
      Welcome: {
        screen: Welcome,
        linking: "welcome",
        options: { headerShown: false, title: "Acquisition CRM" },
      },
      SignIn: {
        screen: SignIn,
        linking: "welcome/sign-in",
        options: { title: "Sign in" },
      },
    },
  },
  // The demo reaches these too.
  WithoutAccount: {
    if: useHasNoAccount,
    screens: {
      Register: {
        screen: Register,
        linking: "welcome/register",
        options: { title: "Create account" },
      },
      ServerAddress: {
        screen: ServerAddress,
        linking: "welcome/server",
        options: { title: "Server" },
      },
    },
  },
};
