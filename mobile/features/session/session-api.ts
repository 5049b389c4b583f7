import type {
  CodeRequest,
  ProfileChange,
  RoleRequest,
  Session,
  SignIn,
  SignInOptions,
  User,
} from '@tidecall/domain/schemas/accounts';
import type { Market } from '@tidecall/domain/schemas/market';
import { api, whenAnswered } from '@/store/api';
import { userSeen } from '@/store/session-events';

const noteUser = whenAnswered(userSeen);

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInOptions: build.query<SignInOptions, void>({ query: () => ({ url: '/auth/options' }) }),
    sendCode: build.mutation<unknown, CodeRequest>({
      query: (data) => ({ url: '/auth/code', method: 'POST', data }),
    }),
    signIn: build.mutation<Session, SignIn>({
      query: (data) => ({ url: '/auth/sign-in', method: 'POST', data }),
    }),
    me: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      onQueryStarted: noteUser,
    }),
    changeProfile: build.mutation<User, ProfileChange>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      onQueryStarted: noteUser,
    }),
    requestRole: build.mutation<User, RoleRequest>({
      query: (data) => ({ url: '/auth/role-request', method: 'POST', data }),
      onQueryStarted: noteUser,
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
    market: build.query<Market, void>({ query: () => ({ url: '/market' }) }),
  }),
});

export const {
  useSignInOptionsQuery,
  useSendCodeMutation,
  useSignInMutation,
  useMeQuery,
  useChangeProfileMutation,
  useRequestRoleMutation,
  useDeleteAccountMutation,
  useMarketQuery,
} = sessionApi;
