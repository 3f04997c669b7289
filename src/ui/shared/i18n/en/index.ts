import { app } from './app';
import { auth } from './auth';
import { chat } from './chat';
import { circle } from './circle';
import { common } from './common';
import { errors } from './errors';
import { fullTime } from './fullTime';
import { goLive } from './goLive';
import { home } from './home';
import { lineup } from './lineup';
import { liveConsole } from './liveConsole';
import { match } from './match';
import { matchDetail } from './matchDetail';
import { matchForm } from './matchForm';
import { matches } from './matches';
import { notifications } from './notifications';
import { preview } from './preview';
import { profile } from './profile';
import { rankings } from './rankings';
import { recording } from './recording';
import { safety } from './safety';
import { settings } from './settings';
import { sharing } from './sharing';
import { teams } from './teams';
import { tournaments } from './tournaments';
import { weeklyGame } from './weeklyGame';

export const englishResources = {
  app,
  auth,
  chat,
  circle,
  common,
  errors,
  fullTime,
  goLive,
  home,
  lineup,
  liveConsole,
  match,
  matchDetail,
  matchForm,
  matches,
  notifications,
  preview,
  profile,
  rankings,
  recording,
  safety,
  settings,
  sharing,
  teams,
  tournaments,
  weeklyGame,
} as const;
