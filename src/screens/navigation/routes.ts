import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActionType } from '../../../domain/actions/actionType';
import type { EventDetails } from '../../../domain/events/eventDetails';
import type { DistrictRoutes } from '../District/districtScreens';
import type { ImportRoutes } from '../Import/importScreens';
import type { ProfileRoutes } from '../Profile/profileScreens';
import type { ReadinessRoutes } from '../Readiness/readinessScreens';
import type { ReportRoutes } from '../Reports/reportScreens';
import type { RollCallRoutes } from '../RollCalls/rollCallScreens';

export type TabRoutes = {
  Actions: undefined;
  Events: undefined;
  RollCalls: undefined;
  District: undefined;
  Profile: undefined;
};

export type EventSegment = 'conversation' | 'accountability';

type AlarmRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  ConfirmAction: { schoolId: string; type: ActionType; changedFromId?: string };
  Countdown: undefined;
  EventDetail: {
    eventId: string;
    /** "conversation" opens at the newest message. */
    segment?: EventSegment;
    /** The details of the person's own start, which found this event already active. */
    duplicateStart?: EventDetails;
    wasCancelTooLate?: boolean;
  };
};

export type StackRoutes = AlarmRoutes &
  DistrictRoutes &
  ImportRoutes &
  ProfileRoutes &
  ReadinessRoutes &
  ReportRoutes &
  RollCallRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
