import type { FeatureScreens } from '../../shared/navigation';
import { CreateProfileScreen } from './screens/CreateProfileScreen';
import { SignInScreen } from './screens/SignInScreen';
import { VerifyCodeScreen } from './screens/VerifyCodeScreen';

export const signInScreens: FeatureScreens = {
  SignIn: { getComponent: () => SignInScreen },
  VerifyCode: { getComponent: () => VerifyCodeScreen },
};

export const profileSetupScreens: FeatureScreens = {
  CreateProfile: { getComponent: () => CreateProfileScreen },
};
