import {getStage} from 'domain/companion';

export const selectCompanionName = state => state.companion.name;

export const selectTotalPages = state => state.companion.totalPages;

export const selectCompanionStage = state => getStage(selectTotalPages(state));
