from keelway.tracking.chart_labels import lay_out_labels

CHART_SIZE = (480, 360)


def test_label_avoids_the_side_on_which_the_route_leaves():
    line = [(200, 100), (400, 100)]

    [label] = lay_out_labels([("Yokohama", line[0])], [line], None, CHART_SIZE)

    assert label.x + label.half_width < 200


def test_label_stays_inside_the_chart():
    [label] = lay_out_labels([("Los Angeles", (440, 100))], [], None, CHART_SIZE)

    assert label.x + label.half_width <= 480


def test_label_avoids_the_vessel():
    [label] = lay_out_labels([("Santos", (200, 100))], [], (240, 100), CHART_SIZE)

    assert label.x < 200


def test_labels_of_neighbouring_ports_do_not_overlap():
    ports = [("Rotterdam", (200, 100)), ("Antwerp", (200, 112))]

    first, second = lay_out_labels(ports, [], None, CHART_SIZE)

    assert not first.overlaps(second)
