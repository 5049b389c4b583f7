import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { pushChannel } from '@/services/push-module';

export const registerDevice = createAsyncThunk('push/register', () => pushChannel?.register());

/** The token is null when permission is denied, and missing until a channel has answered. */
const initialState: { token?: string | null } = {};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(registerDevice.fulfilled, (_, { payload: token }) => ({ token })),
  selectors: { selectDeviceToken: (push) => push.token },
});

export const { selectDeviceToken } = pushSlice.selectors;
