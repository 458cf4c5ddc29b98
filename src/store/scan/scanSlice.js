import {createSlice} from '@reduxjs/toolkit';

/**
 * The latest credit, kept for Home's earning animation and "Scan next page".
 *
 * @typedef {object} LastCredit
 * @property {string} scanId
 * @property {number} earnedSeconds
 * @property {boolean} hasReachedGoal Whether this page met today's goal.
 * @property {boolean} hasReachedStage Whether this page began a companion stage.
 * @property {boolean} isCelebrated Whether Home has played the animation.
 */
const scanSlice = createSlice({
  name: 'scan',
  initialState: {lastCredit: null},
  reducers: {
    pageCredited: (state, {payload}) => {
      state.lastCredit = {...payload, isCelebrated: false};
    },
    creditCelebrated: state => {
      if (state.lastCredit) {
        state.lastCredit.isCelebrated = true;
      }
    },
    lastCreditCleared: state => {
      state.lastCredit = null;
    },
  },
});

export const {pageCredited, creditCelebrated, lastCreditCleared} =
  scanSlice.actions;
export default scanSlice.reducer;
