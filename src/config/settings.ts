import { z } from 'zod';

const requiredSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  EXPO_PUBLIC_MICROSOFT_CLIENT_ID: requiredSchema,
});

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
}

export interface SignInSettings {
  googleWebClientId: string;
  googleIosClientId: string | undefined;
  microsoftClientId: string;
}

export interface Settings {
  firebase: FirebaseSettings;
  signIn: SignInSettings;
}

/** Returns the build's settings, or the names of the variables that `platform` needs and lacks. */
export function readSettings(platform: string): Settings | { missingNames: string[] } {
  const schema =
    platform === 'ios'
      ? environmentSchema.extend({ EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: requiredSchema })
      : environmentSchema;
  // Expo inlines only variables that are spelled out in full.
  const { data, error } = schema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_MICROSOFT_CLIENT_ID: process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID,
  });
  if (error) return { missingNames: error.issues.map((issue) => issue.path.join('.')) };
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    signIn: {
      googleWebClientId: data.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: data.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      microsoftClientId: data.EXPO_PUBLIC_MICROSOFT_CLIENT_ID,
    },
  };
}
