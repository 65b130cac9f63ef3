export const CONDITION_TONES = { new: 'info', good: 'success', worn: 'warning', damaged: 'danger' };

/** In the order of the comparison's summary. */
export const CHANGE_STYLES = {
  worse: { tone: 'danger', icon: 'arrow-bottom-right' },
  better: { tone: 'success', icon: 'arrow-top-right' },
  same: { tone: 'neutral', icon: 'equal' },
  only_move_out: { tone: 'info', icon: 'plus' },
  only_move_in: { tone: 'info', icon: 'minus' },
};
