import type {
  FarmInput,
  FarmSettings,
  InviteInput,
  Membership,
  MembershipChange,
  PasswordChange,
  PendingInvite,
} from '@aquafarm/domain';
import { api } from '@/store/api';
import { readPages } from '@/store/readPages';

export type NewInvite = PendingInvite & { code: string };

export const {
  useMembershipsQuery,
  useChangeMembershipMutation,
  usePendingInvitesQuery,
  useInviteMutation,
  useWithdrawInviteMutation,
  useChangePasswordMutation,
  useFarmSettingsQuery,
  useChangeFarmMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    memberships: build.query<Membership[], string>({
      queryFn: (farm_id, store) => readPages(store, { url: '/memberships', params: { farm_id } }),
      providesTags: ['Farm'],
    }),
    changeMembership: build.mutation<Membership, MembershipChange & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/memberships/${id}`, method: 'PATCH', body }),
    }),
    pendingInvites: build.query<PendingInvite[], string>({
      queryFn: (farm_id, store) => readPages(store, { url: '/invites', params: { farm_id } }),
      providesTags: ['Farm'],
    }),
    invite: build.mutation<NewInvite, InviteInput>({
      query: (body) => ({ url: '/invites', method: 'POST', body }),
      invalidatesTags: ['Farm'],
    }),
    withdrawInvite: build.mutation<object, string>({ query: (id) => ({ url: `/invites/${id}`, method: 'DELETE' }) }),
    changePassword: build.mutation<object, PasswordChange>({
      query: (body) => ({ url: '/auth/password', method: 'POST', body }),
    }),
    farmSettings: build.query<FarmSettings, string>({
      query: (id) => ({ url: `/farms/${id}` }),
      providesTags: ['Farm'],
    }),
    changeFarm: build.mutation<FarmSettings, FarmInput & { id: string }>({
      query: ({ id, region = null, ...rest }) => ({ url: `/farms/${id}`, method: 'PATCH', body: { ...rest, region } }),
    }),
  }),
});
