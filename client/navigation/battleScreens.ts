import { createLazyScreen } from './lazyScreen';

export const BattlesScreen = createLazyScreen(
  () => import('@/screens/battles/BattlesScreen'),
  'BattlesScreen',
);
export const BattleInviteScreen = createLazyScreen(
  () => import('@/screens/battles/BattleInviteScreen'),
  'BattleInviteScreen',
);
export const BattleScreen = createLazyScreen(
  () => import('@/screens/battles/BattleScreen'),
  'BattleScreen',
);
export const DeleteDataScreen = createLazyScreen(
  () => import('@/screens/account/DeleteDataScreen'),
  'DeleteDataScreen',
);
export const NewBattleScreen = createLazyScreen(
  () => import('@/screens/battles/NewBattleScreen'),
  'NewBattleScreen',
);
export const NicknameScreen = createLazyScreen(
  () => import('@/screens/account/NicknameScreen'),
  'NicknameScreen',
);
export const PasswordResetScreen = createLazyScreen(
  () => import('@/screens/account/PasswordResetScreen'),
  'PasswordResetScreen',
);
export const SignInScreen = createLazyScreen(
  () => import('@/screens/account/SignInScreen'),
  'SignInScreen',
);
