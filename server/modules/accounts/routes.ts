import {
  codeRequestSchema,
  profileChangeSchema,
  roleRequestSchema,
  sessionSchema,
  signInOptionsSchema,
  signInSchema,
  userSchema,
} from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { bearerToken, done, doneSchema, type Api } from '../../http/api';
import { changeProfile } from './change-profile';
import { deleteAccount } from './delete-account';
import { requestRole } from './request-role';
import { sendCode } from './send-code';
import { signIn } from './sign-in';
import { signOut } from './sign-out';

export function accountRoutes(api: Api, context: Context): void {
  api.get('/auth/options', {
    config: { access: 'anyone' },
    schema: { summary: 'Read the ways to sign in', response: { 200: signInOptionsSchema } },
    handler: async () => ({ sms: context.sms !== null }),
  });

  api.post('/auth/code', {
    config: { access: 'signing-in' },
    schema: {
      summary: 'Send a sign-in code',
      body: codeRequestSchema,
      response: { 200: doneSchema },
    },
    handler: ({ body }) => sendCode(context, body).then(done),
  });

  api.post('/auth/sign-in', {
    config: { access: 'signing-in' },
    schema: {
      summary: 'Exchange a code for a session',
      body: signInSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => signIn(context, body),
  });

  api.post('/auth/sign-out', {
    config: { access: 'signed-in' },
    schema: { summary: 'End this session', response: { 200: doneSchema } },
    handler: (request) => signOut(context, request.user, bearerToken(request)).then(done),
  });

  api.post('/auth/role-request', {
    config: { access: 'signed-in' },
    schema: {
      summary: 'Give your name and ask for a role',
      body: roleRequestSchema,
      response: { 200: userSchema },
    },
    handler: ({ user, body }) => requestRole(context, user, body),
  });

  api.get('/me', {
    config: { access: 'signed-in' },
    schema: { summary: 'Read your account', response: { 200: userSchema } },
    handler: async ({ user }) => user,
  });

  api.patch('/me', {
    config: { access: 'signed-in' },
    schema: {
      summary: 'Change your name or push token',
      body: profileChangeSchema,
      response: { 200: userSchema },
    },
    handler: ({ user, body }) => changeProfile(context, user, body),
  });

  api.delete('/me', {
    config: { access: 'signed-in' },
    schema: { summary: 'Delete your account', response: { 200: doneSchema } },
    handler: ({ user }) => deleteAccount(context, user).then(done),
  });
}
