import useStoreState from '../preview/useStoreState';

export const Section = ({title, children}) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

/** `actions` maps each button's label to its handler. */
export const ButtonRow = ({actions}) => (
  <div className="row">
    {Object.entries(actions).map(([label, action]) => (
      <button key={label} onClick={() => action()}>
        {label}
      </button>
    ))}
  </div>
);

export const Checkbox = ({label, isChecked, onChange}) => (
  <label className="field">
    {label}
    <input
      type="checkbox"
      checked={isChecked}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

/** Edits the boolean `name` of a stand-in's state. */
export const StateCheckbox = ({label, store, name}) => (
  <Checkbox
    label={label}
    isChecked={useStoreState(store)[name]}
    onChange={value => store.setState({[name]: value})}
  />
);

/** `options` is a list of [value, label]. */
export const Select = ({label, value, options, onChange}) => (
  <label className="field">
    {label}
    <select value={value} onChange={event => onChange(event.target.value)}>
      {options.map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);
