import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Account } from '../../../domain/accounts/account';
import {
  callEnvelopeSchema,
  type CallableContract,
  type Operation,
  type Operations,
} from '../../../domain/callable';
import { loadCaller } from './caller';
import { createRefusal } from './refusal';
import type { ServerServices } from './services';

/** The context of an operation that runs before the caller has an approved account. */
export interface PublicContext extends ServerServices {
  authData: CallableRequest['auth'];
}

export interface CallerContext extends ServerServices {
  caller: Account;
}

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type Handlers<Ops extends Operations, Context> = {
  [Name in keyof Ops]: (
    context: Context,
    input: z.output<Ops[Name]['request']>,
  ) => Promise<z.output<Ops[Name]['response']>>;
};

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: () => 'The request is not valid.' });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createRefusal('invalid-argument', issue?.message ?? '', { field: issue?.path.join('.') });
}

function createDispatcher<Ops extends Operations, Context>(
  { name, operations }: CallableContract<Ops>,
  handlers: Handlers<Ops, Context>,
  options: CallableOptions,
  createContext: (request: CallableRequest<unknown>, operation: Operation) => Promise<Context>,
): Callable {
  return onCall<unknown, Promise<unknown>>(options, async (request) => {
    const envelope = parseInput(callEnvelopeSchema, request.data);
    if (!Object.hasOwn(operations, envelope.operation)) {
      throw new HttpsError('unimplemented', `${name} has no operation "${envelope.operation}".`);
    }
    const operation = operations[envelope.operation] as Operation;
    const handler = handlers[envelope.operation] as Handlers<Operations, Context>[string];
    const context = await createContext(request, operation);
    return handler(context, parseInput(operation.request, envelope.input));
  });
}

export function createPublicCallable<Ops extends Operations>(
  services: ServerServices,
  contract: CallableContract<Ops>,
  handlers: NoInfer<Handlers<Ops, PublicContext>>,
): Callable {
  return createDispatcher(contract, handlers, {}, async ({ auth }) => ({
    ...services,
    authData: auth,
  }));
}

/** Each call reads the caller's account, checks the operation's roles and validates the input. */
export function createCallable<Ops extends Operations>(
  services: ServerServices,
  contract: CallableContract<Ops>,
  handlers: NoInfer<Handlers<Ops, CallerContext>>,
  options: CallableOptions = {},
): Callable {
  return createDispatcher(contract, handlers, options, async ({ auth }, { roles }) => {
    const caller = await loadCaller(services.db, auth);
    if (roles && !roles.includes(caller.role)) {
      throw createRefusal('permission-denied', 'Your role does not allow this.');
    }
    return { ...services, caller };
  });
}
